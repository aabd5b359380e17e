import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { SectionList } from 'react-native';
import { Divider } from 'react-native-paper';

import type { RejectedRow, ShortenedRow } from '@/domain/import/parsed-import';
import type { PlannedType } from '@/domain/import/plan-import';
import { useFormat } from '@/i18n/localization-context';
import { Button } from '@/ui/button';
import { CardListItem, CardListTitle } from '@/ui/card-list';
import { layout } from '@/ui/layout';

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
        <CardListTitle>{`${section.title} · ${format.number(section.itemCount)}`}</CardListTitle>
      )}
      renderItem={({ item, index, section }) => {
        const isLast = index === section.data.length - 1;
        return (
          <CardListItem isFirst={index === 0} isLast={isLast}>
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
          </CardListItem>
        );
      }}
    />
  );
}
