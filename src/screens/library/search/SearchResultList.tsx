import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';

import {CorrectCountBadge} from '../../../components/MasteryProgress';
import {useContentStyle} from '../../../components/ScrollBody';
import {SectionTitle} from '../../../components/SectionTitle';
import {SubjectIcon} from '../../../components/SubjectIcon';
import {Text} from '../../../components/Text';
import type {RootNavigation} from '../../../navigation/types';
import {
  MAX_QUESTION_RESULT_COUNT,
  type QuestionResult,
  type SearchResults,
} from '../../../services/search';
import {QuestionCard} from '../shared/QuestionCard';
import {SummaryCard} from '../shared/SummaryCard';
import {THUMBNAIL_LIST_PROPS} from '../shared/thumbnailListProps';

export function SearchResultList({results}: {results: SearchResults}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const contentStyle = useContentStyle();

  const subjectRows = results.subjects.map(subject => (
    <SummaryCard
      key={subject.id}
      subject={subject}
      title={subject.name}
      captions={[]}
      onPress={dismissKeyboardBefore(() => navigation.navigate('Notes', {subjectId: subject.id}))}
    />
  ));
  const noteRows = results.notes.map(({note, subject}) => (
    <SummaryCard
      key={note.id}
      subject={subject}
      icon="description"
      title={note.title}
      captions={[subject.name]}
      onPress={dismissKeyboardBefore(() => navigation.navigate('NoteDetail', {noteId: note.id}))}
    />
  ));
  const questionRows = results.questions.map(result => (
    <QuestionResultCard
      key={result.question.id}
      result={result}
      onPress={dismissKeyboardBefore(() =>
        navigation.navigate('QuestionDetail', {questionId: result.question.id}),
      )}
    />
  ));

  return (
    <FlatList
      {...THUMBNAIL_LIST_PROPS}
      key={results.query}
      data={[
        ...createSection('Subjects', subjectRows),
        ...createSection('Notes', noteRows),
        ...createSection('Questions', questionRows),
      ]}
      renderItem={({item}) => item}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListFooterComponent={
        results.hasMoreQuestions ? (
          <Text variant="caption" color="secondaryText" isCentered>
            These are the newest {MAX_QUESTION_RESULT_COUNT} matches. Add a word to narrow the
            search.
          </Text>
        ) : null
      }
    />
  );
}

function createSection(title: string, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<SectionTitle key={title} title={title} />, ...rows] : [];
}

function dismissKeyboardBefore(action: () => void): () => void {
  return () => {
    Keyboard.dismiss();
    action();
  };
}

interface QuestionResultCardProps {
  result: QuestionResult;
  onPress(): void;
}

function QuestionResultCard({result, onPress}: QuestionResultCardProps): ReactElement {
  const {question, note, subject} = result;
  return (
    <QuestionCard
      aria-label={`Question in ${subject.name}, ${note.title}, ${question.correctCount} correct`}
      thumbnailUri={question.thumbnailUri}
      onPress={onPress}
    >
      <SubjectIcon subject={subject} size={24} />
      <Text
        variant="chip"
        color="secondaryText"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.parents}
      >
        {subject.name} · {note.title}
      </Text>
      <CorrectCountBadge correctCount={question.correctCount} />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({parents: {flex: 1}});
