import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../../domain/types/history';
import { useDisplay } from '../../i18n/DisplayContext';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DateCaption } from './DateCaption';

interface Props {
  note: Note;
  onEdit(note: Note): void;
}

export function NoteRow({ note, onEdit }: Props): ReactElement {
  const { toLocalDateTime } = useDisplay();
  return (
    <Touchable
      accessibilityHint={translate('note.editTitle')}
      onPress={() => onEdit(note)}
      style={styles.row}
    >
      <Icon name="document-text-outline" />
      <View style={styles.content}>
        <AppText>{note.text}</AppText>
        <DateCaption date={toLocalDateTime(note.createdAt).date} />
      </View>
      <Icon name="create-outline" color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  content: { flex: 1, gap: spacing.xs },
});
