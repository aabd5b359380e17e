import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ModalSheet, SheetBody } from '@/ui/modal-sheet';
import { ScreenFrame, ScreenHeader } from '@/ui/screen';
import { Text } from '@/ui/text';

interface PackageLicence {
  name: string;
  licence: string;
  text: string;
}

async function loadLicences(): Promise<PackageLicence[]> {
  const { default: groups } = await import('../../../assets/licences.json');
  return groups
    .flatMap(({ names, licence, text }) => names.map((name) => ({ name, licence, text })))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

export function LicencesScreen(): ReactElement {
  const { t } = useLingui();
  const { data: licences } = useQuery({ queryKey: ['licences'], queryFn: loadLicences, staleTime: 'static' });
  const [openLicence, setOpenLicence] = useState<PackageLicence | null>(null);
  return (
    <ScreenFrame>
      <ScreenHeader title={t`Open-source licences`} backButton="back" />
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={layout.screenContent}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            hasChevron
            onPress={() => setOpenLicence(item)}
          />
        )}
      />
      {openLicence && (
        <ModalSheet title={openLicence.name} onDismiss={() => setOpenLicence(null)}>
          <SheetBody>
            <Text variant="caption" selectable>
              {openLicence.text}
            </Text>
          </SheetBody>
        </ModalSheet>
      )}
    </ScreenFrame>
  );
}
