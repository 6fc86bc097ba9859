import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {ToolButton} from '../../components/ToolButton';
import {useServiceContext} from '../../context/ServiceProvider';
import type {RootNavigation, ScreenProps} from '../../navigation/types';
import {loadQuestionDetail} from '../../services/libraryDetails';
import {AnswerCard} from './questionDetail/AnswerCard';
import {AttemptHistory} from './questionDetail/AttemptHistory';
import {ProgressCard} from './questionDetail/ProgressCard';
import {QuestionImageCard} from './questionDetail/QuestionImageCard';
import {showQuestionMenu} from './questionDetail/showQuestionMenu';
import {Toolbar} from './shared/Toolbar';
import {useEntityQuery} from './shared/useEntityQuery';

export function QuestionDetailScreen({
  navigation,
  route,
}: ScreenProps<'QuestionDetail'>): ReactElement {
  const {questionId} = route.params;
  const context = useServiceContext();
  const query = useEntityQuery(loadQuestionDetail, questionId);
  const detail = query.data;
  const [isAnswerShown, setIsAnswerShown] = useState(false);

  return (
    <Screen
      header={
        <Header
          title="Question"
          subtitle={detail && `${detail.subject.name} · ${detail.note.title}`}
        >
          {detail && (
            <IconButton
              icon="more-vert"
              label="Question options"
              onPress={() => showQuestionMenu(context, navigation, detail)}
            />
          )}
        </Header>
      }
      footer={detail && <EditActionBar questionId={questionId} />}
    >
      <QueryResult query={query}>
        {({question, attempts}) => (
          <ScrollBody bottomEdge="footer">
            <QuestionImageCard question={question} isAnswerShown={isAnswerShown} />
            <AnswerCard
              question={question}
              isShown={isAnswerShown}
              onToggle={() => setIsAnswerShown(!isAnswerShown)}
            />
            <SectionTitle title="Progress" />
            <ProgressCard question={question} attemptCount={attempts.length} />
            <SectionTitle title="History" />
            <AttemptHistory attempts={attempts} createdAt={question.createdAt} />
          </ScrollBody>
        )}
      </QueryResult>
    </Screen>
  );
}

function EditActionBar({questionId}: {questionId: string}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Toolbar>
      <ToolButton
        icon="edit"
        label="Edit answer"
        color="text"
        onPress={() => navigation.navigate('EditAnswer', {questionId})}
      />
      <ToolButton
        icon="auto-fix-high"
        label="Clean again"
        color="text"
        onPress={() => navigation.navigate('EditCleanUp', {questionId})}
      />
      <ToolButton
        icon="cameraswitch"
        label="Replace image"
        color="text"
        onPress={() => navigation.navigate('Source', {target: {kind: 'replaceImage', questionId}})}
      />
    </Toolbar>
  );
}
