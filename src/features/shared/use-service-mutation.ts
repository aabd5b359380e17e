import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ServiceContext } from '@/services/service-context';

import { useServiceContext } from './app-state';

type Write<Input, Result> = (context: ServiceContext, input: Input) => Promise<Result>;

export function useServiceMutation<Input, Result>(
  write: Write<Input, Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: (input: Input) => write(context, input),
    onSuccess: (result) => onSuccess?.(result),
  });
}

export interface Submission<Input> {
  submit: (input: Input) => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

/** A form's one write. Two fast taps write once: `submit` runs again only after a failure. */
export function useSubmission<Input, Result>(
  write: Write<Input, Result>,
  onSuccess?: (result: Result) => void,
): Submission<Input> {
  const { mutate, isPending, isSuccess, error } = useServiceMutation(write, onSuccess);
  const hasSubmitted = useRef(false);
  const submit = (input: Input): void => {
    if (hasSubmitted.current) return;
    hasSubmitted.current = true;
    mutate(input, { onError: () => (hasSubmitted.current = false) });
  };
  return { submit, isPending, isSuccess, error };
}
