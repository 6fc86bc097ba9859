import {useState, type ReactElement} from 'react';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {showErrorDialog} from '../../components/overlay/dialogs';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/ScrollBody';
import {useServiceContext} from '../../context/ServiceProvider';
import {useLiveQuery} from '../../context/useLiveQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadSubjects, reorderSubjects} from '../../services/subjects';
import {MOTION_DURATION_MS, SPACING} from '../../theme/tokens';
import type {Subject} from '../../types/entities';
import {ReorderRow} from './subjects/ReorderRow';

export function ReorderSubjectsScreen({navigation}: ScreenProps<'ReorderSubjects'>): ReactElement {
  const query = useLiveQuery(loadSubjects);
  return (
    <Screen
      header={<Header title="Reorder subjects" subtitle="Drag a subject by its handle" />}
      footer={
        <BottomBar>
          <Button title="Done" onPress={() => navigation.goBack()} />
        </BottomBar>
      }
    >
      <QueryResult query={query}>{subjects => <SortableList subjects={subjects} />}</QueryResult>
    </Screen>
  );
}

/** Saves the order at each drop. */
function SortableList({subjects}: {subjects: Subject[]}): ReactElement {
  const context = useServiceContext();
  const contentStyle = useContentStyle('footer');
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dropped order internally; a new key returns it to the stored one.
  const [failureCount, setFailureCount] = useState(0);

  function saveOrder(orderedSubjects: Subject[]) {
    const ids = orderedSubjects.map(subject => subject.id);
    reorderSubjects(context, ids).catch(error => {
      setFailureCount(count => count + 1);
      showErrorDialog('Couldn’t save the order', error);
    });
  }

  function moveSubject(subject: Subject, targetIndex: number) {
    const orderedSubjects = subjects.filter(other => other.id !== subject.id);
    orderedSubjects.splice(Math.max(0, targetIndex), 0, subject);
    saveOrder(orderedSubjects);
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
      <Sortable.Grid
        key={failureCount}
        data={subjects}
        renderItem={({item, index}) => (
          <ReorderRow
            subject={item}
            position={index + 1}
            onMove={offset => moveSubject(item, index + offset)}
          />
        )}
        onDragEnd={({data}) => saveOrder(data)}
        scrollableRef={scrollViewRef}
        rowGap={SPACING.sm}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        // A drag starts on the frame after the touch. The default cancels it after 5 points of travel.
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={0.75}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
      />
    </Animated.ScrollView>
  );
}
