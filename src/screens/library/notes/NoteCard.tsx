import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {useServiceContext} from '../../../context/ServiceProvider';
import {formatRelativeDay, getDay} from '../../../domain/days';
import {formatCount} from '../../../domain/formatCount';
import {SPACING} from '../../../theme/tokens';
import type {Subject} from '../../../types/entities';
import type {NoteSummary} from '../../../types/library';
import {SummaryCard} from '../shared/SummaryCard';
import {showNoteMenu} from './showNoteMenu';

interface NoteCardProps {
  note: NoteSummary;
  subject: Subject;
  onPress(): void;
}

export function NoteCard({note, subject, onPress}: NoteCardProps): ReactElement {
  const context = useServiceContext();
  const {questionCount, masteredCount, lastStudiedAt} = note;
  const showMenu = () => showNoteMenu(context, note, questionCount);

  const countText = formatCount(questionCount, 'question');
  const studiedText =
    lastStudiedAt === null
      ? 'Not studied yet'
      : `Studied ${formatRelativeDay(getDay(lastStudiedAt), getDay(context.clock.getTime()))}`;
  const captions =
    questionCount === 0 ? [countText] : [`${countText} · ${masteredCount} mastered`, studiedText];

  // The menu button is a sibling of the card, because a screen reader cannot reach a nested button.
  return (
    <View>
      <SummaryCard
        subject={subject}
        icon="description"
        title={note.title}
        captions={captions}
        counts={note}
        hasMenuButton
        onPress={onPress}
        onLongPress={showMenu}
      />
      <View style={[styles.menuColumn, questionCount > 0 && styles.aboveProgressBar]}>
        <IconButton
          icon="more-vert"
          label={`Options for ${note.title}`}
          color="secondaryText"
          onPress={showMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menuColumn: {
    position: 'absolute',
    top: 0,
    right: SPACING.xs,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  aboveProgressBar: {bottom: 18},
});
