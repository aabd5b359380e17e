import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { RejectedRow, ShortenedRow } from '@/domain/import/parsed-import';
import type { PlannedType } from '@/domain/import/plan-import';
import { useFormat } from '@/i18n/localization-context';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

import { IssueRow, PlannedTypeRow } from './preview-rows';
import { PreviewSummary } from './preview-summary';
import type { PreviewStep } from './use-import-flow';

type Item = RejectedRow | ShortenedRow | PlannedType;

interface Section {
  key: string;
  title: string;
  itemCount: number;
  /** The visible items. */
  data: Item[];
}

const COLLAPSED_ISSUE_COUNT = 3;

/** Virtualized, because a file can have a problem in each of 100,000 rows. */
export function PreviewList({ preview }: { preview: PreviewStep }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { surface } = useColors();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const { parsedImport, plan } = preview;

  const createSection = (key: string, title: string, items: Item[]): Section => ({
    key,
    title,
    itemCount: items.length,
    data: items,
  });
  const collapseSection = (section: Section): Section =>
    expandedKeys.includes(section.key)
      ? section
      : { ...section, data: section.data.slice(0, COLLAPSED_ISSUE_COUNT) };
  const rejectedTitle = t({
    message: 'Not imported',
    comment: 'Heading above the rows of a file that are left out.',
  });
  const shortenedTitle = t({
    message: 'Shortened',
    comment: 'Heading above the rows of a file whose text is cut.',
  });
  const sections = [
    collapseSection(createSection('rejected', rejectedTitle, parsedImport.rejectedRows)),
    collapseSection(createSection('shortened', shortenedTitle, parsedImport.shortenedRows)),
    createSection(
      'created',
      t`New types`,
      plan.types.filter(({ existingType }) => !existingType),
    ),
    createSection(
      'merged',
      t`Merged into your types`,
      plan.types.filter(({ existingType }) => existingType),
    ),
  ].filter(({ itemCount }) => itemCount > 0);

  return (
    <SectionList<Item, Section>
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      contentContainerStyle={layout.screenContent}
      ListHeaderComponent={<PreviewSummary {...preview} />}
      renderSectionHeader={({ section }) => (
        <Text variant="label" tone="secondaryText" role="heading" style={styles.sectionTitle}>
          {`${section.title} · ${format.number(section.itemCount)}`}
        </Text>
      )}
      renderItem={({ item, index, section }) => {
        const isLast = index === section.data.length - 1;
        return (
          <View
            style={[
              styles.item,
              { backgroundColor: surface },
              index === 0 && styles.firstItem,
              isLast && styles.lastItem,
            ]}
          >
            {index > 0 && <Divider />}
            {'reason' in item ? <IssueRow issue={item} /> : <PlannedTypeRow plannedType={item} />}
            {isLast && section.data.length < section.itemCount && (
              <>
                <Divider />
                <Button
                  variant="text"
                  label={t`Show all`}
                  onPress={() => setExpandedKeys([...expandedKeys, section.key])}
                />
              </>
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
