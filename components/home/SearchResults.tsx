import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectRecords } from '../../contexts/store/selectors';
import { formatCableIds } from '../../services/drops/cableIds';
import { searchAllProjects, type GlobalSearchResult } from '../../services/drops/globalSearch';
import type { Drop, Project } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { DropHeading, useDropHint } from '../drops/DropHeading';
import { ProjectCard } from '../projects/ProjectCard';
import { Card } from '../ui/Card';
import { NoMatches } from '../ui/EmptyState';
import { useBottomInset } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

type ResultRow =
  | { kind: 'header'; title: string }
  | { kind: 'project'; project: Project }
  | { kind: 'drop'; drop: Drop };

function listRows({ projects, dropMatches }: GlobalSearchResult): ResultRow[] {
  const rows: ResultRow[] = projects.length > 0 ? [{ kind: 'header', title: 'Projects' }] : [];
  for (const project of projects) rows.push({ kind: 'project', project });
  for (const { project, drops, matchCount } of dropMatches) {
    const countText = `${drops.length < matchCount ? `${drops.length} of ` : ''}${formatCount(matchCount, 'drop')}`;
    rows.push({
      kind: 'header',
      title: `${project.name}${project.archived ? ' (archived)' : ''} · ${countText}`,
    });
    for (const drop of drops) rows.push({ kind: 'drop', drop });
  }
  return rows;
}

function DropResult({ drop }: { drop: Drop }) {
  return (
    <Card>
      <Touchable
        label={formatCableIds(drop.cableIds)}
        accessibilityHint={useDropHint(drop)}
        onPress={() => router.navigate(`/projects/${drop.projectId}/drop/${drop.id}`)}
        style={styles.drop}
      >
        <DropHeading drop={drop} />
      </Touchable>
    </Card>
  );
}

function renderRow({ item }: { item: ResultRow }) {
  return (
    <View style={styles.row}>
      {item.kind === 'header' && <SectionHeader title={item.title} />}
      {item.kind === 'project' && <ProjectCard project={item.project} />}
      {item.kind === 'drop' && <DropResult drop={item.drop} />}
    </View>
  );
}

export function SearchResults({ text, onClear }: { text: string; onClear: () => void }) {
  const records = useAppSelector(selectRecords);
  const bottomInset = useBottomInset();
  const rows = useMemo(() => listRows(searchAllProjects(records, text)), [records, text]);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListEmptyComponent={
        <NoMatches
          message="No project, cable ID or location has that text."
          clearLabel="Show all projects"
          onClear={onClear}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  drop: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
