import { renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionProvider, useAnimationDuration } from './reduced-motion';

it.each([
  [true, 0],
  [false, 240],
])('with reduced motion %p at launch gives a duration of %i', async (isEnabled, expectedDuration) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isEnabled);

  const { result } = await renderHook(() => useAnimationDuration(240), { wrapper: ReducedMotionProvider });

  await waitFor(() => expect(result.current).toBe(expectedDuration));
});
