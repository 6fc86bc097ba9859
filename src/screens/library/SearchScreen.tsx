import {useState, type ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useLiveQuery} from '../../context/useLiveQuery';
import {searchLibrary, type SearchResults} from '../../services/search';
import {SearchHeader} from './search/SearchHeader';
import {SearchResultList} from './search/SearchResultList';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = useLiveQuery(searchLibrary, text);
  return (
    <Screen header={<SearchHeader text={text} onChangeText={setText} />}>
      <QueryResult query={query}>{results => <SearchBody results={results} />}</QueryResult>
    </Screen>
  );
}

function SearchBody({results}: {results: SearchResults | null}): ReactElement {
  if (results === null) {
    return (
      <EmptyState
        icon="search"
        title="Find any question"
        message="Search the words in your photos, your answers, notes and subjects."
      />
    );
  }
  if (results.subjects.length + results.notes.length + results.questions.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title="No matches"
        message={`Nothing contains “${results.query.trim()}”. Try fewer or shorter words.`}
      />
    );
  }
  return <SearchResultList results={results} />;
}
