import { I18nProvider } from '@lingui/react';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import type { Formatters } from './formatters';
import type { Localization } from './localization';

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({
  localization,
  children,
}: {
  localization: Localization;
  children: ReactNode;
}): ReactElement {
  return (
    <LocalizationContext value={localization}>
      <I18nProvider i18n={localization.i18n}>{children}</I18nProvider>
    </LocalizationContext>
  );
}

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationProvider ancestor');
  return localization;
}

export function useFormat(): Formatters {
  return useLocalization().format;
}

export function useIsRightToLeft(): boolean {
  return useLocalization().preferences.isRightToLeft;
}
