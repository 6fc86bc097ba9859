import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useOverlay} from '../../../components/overlay/OverlayHost';
import {Sheet} from '../../../components/overlay/Sheet';
import {QueryResult} from '../../../components/QueryResult';
import {SubjectIcon} from '../../../components/SubjectIcon';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {useLiveQuery} from '../../../context/useLiveQuery';
import {moveNote} from '../../../services/notes';
import {loadSubjects} from '../../../services/subjects';
import {openOverlay} from '../../../stores/overlayStore';
import {showToast} from '../../../stores/toastStore';
import type {Note} from '../../../types/entities';
import {SubjectFormSheet} from '../subjects/SubjectFormSheet';

const ICON_SIZE = 36;

export function MoveNoteSheet({note}: {note: Note}): ReactElement {
  const context = useServiceContext();
  const {close} = useOverlay();
  const query = useLiveQuery(loadSubjects);

  const move = useAsyncAction('Couldn’t move', async (subjectId: string, name: string) => {
    await moveNote(context, note.id, subjectId);
    close();
    showToast(`Note moved to ${name}`);
  });

  return (
    <Sheet title={`Move ${note.title} to`}>
      <QueryResult query={query}>
        {subjects => (
          <>
            {subjects.map(subject => (
              <ListRow
                key={subject.id}
                title={subject.name}
                subtitle={subject.id === note.subjectId ? 'Current subject' : undefined}
                disabled={subject.id === note.subjectId}
                leading={<SubjectIcon subject={subject} size={ICON_SIZE} />}
                onPress={() => move.run(subject.id, subject.name)}
              />
            ))}
            <ListRow
              title="New subject"
              titleColor="primary"
              leading={
                <View style={styles.addIcon}>
                  <Icon name="add" color="primary" />
                </View>
              }
              onPress={() =>
                openOverlay(<SubjectFormSheet otherSubjects={subjects} onCreated={move.run} />)
              }
            />
          </>
        )}
      </QueryResult>
    </Sheet>
  );
}

const styles = StyleSheet.create({addIcon: {width: ICON_SIZE, alignItems: 'center'}});
