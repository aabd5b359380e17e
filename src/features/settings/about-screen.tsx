import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceContext } from '@/features/shared/app-state';
import { APP_NAME } from '@/i18n/app-name';
import { Card, RowGroup } from '@/ui/card';
import { Illustration } from '@/ui/illustration';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function AboutScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const version = useServiceContext().platform.appVersion;
  return (
    <Screen title={t`About`} backButton="back">
      <View style={[layout.center, styles.identity]}>
        <Illustration />
        <Text variant="heading">{APP_NAME}</Text>
        <Text variant="detail" tone="secondaryText">{t`Version ${version}`}</Text>
      </View>
      <Card title={t`Private by design`}>
        <Text
          variant="detail"
          tone="secondaryText"
        >{t`There is no account and no server. Your entries leave this phone only when you share a file.`}</Text>
      </Card>
      <Card title={t`Credits`}>
        <Text
          variant="detail"
          tone="secondaryText"
        >{t`Holidays are adapted from date-holidays, under CC BY-SA 3.0. Country and emoji names come from Unicode. Translations are machine-translated.`}</Text>
        <Text variant="caption" tone="secondaryText" selectable>
          {'github.com/commenthol/date-holidays\ncreativecommons.org/licenses/by-sa/3.0'}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          icon="text-box-outline"
          title={t`Open-source licences`}
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { gap: SPACING.sm, paddingVertical: SPACING.xl } });
