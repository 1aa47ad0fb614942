import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LeafLog, Note, StageEvent } from '../../domain/types/history';
import { radius } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { RowDivider } from '../ui/RowDivider';
import { LeafLogRow } from './LeafLogRow';
import { NoteRow } from './NoteRow';
import { StageEventRow } from './StageEventRow';

export type HistoryItem = LeafLog | Note | StageEvent;

interface Props {
  item: HistoryItem;
  index: number;
  itemCount: number;
  onEditNote(note: Note): void;
}

/** Draws its own part of the card, so that a virtualized list of rows looks like one card. */
export function HistoryRow({ item, index, itemCount, onEditNote }: Props): ReactElement {
  const styles = useStyles();
  const isFirst = index === 0;
  const isLast = index === itemCount - 1;
  const isStageEvent = 'kind' in item;

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && !isStageEvent && <RowDivider />}
      {'condition' in item && <LeafLogRow leafLog={item} />}
      {'text' in item && <NoteRow note={item} onEdit={onEditNote} />}
      {isStageEvent && <StageEventRow event={item} isFirst={isFirst} isLast={isLast} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
