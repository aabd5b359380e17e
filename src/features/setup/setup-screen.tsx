import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { HolidayLocation } from '@/domain/holidays/holiday';
import { HolidayLocationGroup } from '@/features/holidays/holiday-location-group';
import { findCountry, useCountries } from '@/features/holidays/use-countries';
import { useSubmission } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { APP_NAME } from '@/i18n/app-name';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLocalization } from '@/i18n/localization-context';
import { finishSetup } from '@/services/holidays/sync-holidays';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Illustration } from '@/ui/illustration';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ScreenFooter, ScreenFrame } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const NO_LOCATION: HolidayLocation = { country: null, region: null };

export function SetupScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { language, preferences } = useLocalization();
  const countries = useCountries();
  const [chosenLocation, setChosenLocation] = useState<HolidayLocation | null>(null);
  const { submit, isPending, error } = useSubmission(finishSetup);
  const deviceLocation = { country: preferences.regionCode, region: null };
  const location = chosenLocation ?? (findCountry(countries, deviceLocation) ? deviceLocation : NO_LOCATION);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[layout.screenContent, layout.stack]}>
        <View style={[layout.center, styles.introduction]}>
          <Illustration scale={1.35} />
          <Text variant="title" role="heading" style={layout.centerText}>
            {APP_NAME}
          </Text>
          <Text
            variant="detail"
            tone="secondaryText"
            style={layout.centerText}
          >{t`Tap a date to log anything, and see what your days show. No account: everything stays on this phone.`}</Text>
        </View>
        <RowGroup>
          <ListRow icon="translate" title={t`Language`} value={LANGUAGE_NAMES[language]} />
        </RowGroup>
        <HolidayLocationGroup location={location} onChange={setChosenLocation} />
      </ScrollView>
      <ScreenFooter>
        <WriteErrorNotice error={error} />
        <Button
          size="large"
          label={t`Get started`}
          disabled={!countries}
          isLoading={isPending}
          onPress={() => submit(location)}
        />
        <View style={[layout.wrap, styles.alternatives]}>
          <Button
            variant="text"
            size="compact"
            label={t`Restore backup`}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <Button variant="text" size="compact" label={t`Skip`} onPress={() => submit(NO_LOCATION)} />
        </View>
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  alternatives: { justifyContent: 'space-around', rowGap: 0 },
});
