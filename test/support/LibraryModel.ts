const UNDO_WINDOW_MS = 5000;

export interface ModelQuestion {
  id: string;
  noteId: string;
  correctCount: number;
  wrongCount: number;
  optionCount: number;
  isDeleted: boolean;
}

interface ModelBatch {
  id: string;
  kind: 'reset' | 'delete';
  expiresAt: number;
  snapshots: ModelQuestion[];
}

/** An independent in-memory statement of the library's rules, to compare the services against. */
export class LibraryModel {
  subjectIds: string[] = [];
  notes: {id: string; subjectId: string}[] = [];
  questions: ModelQuestion[] = [];
  attempts: {questionId: string; noteId: string}[] = [];
  batches: ModelBatch[] = [];

  getLiveQuestions(): ModelQuestion[] {
    return this.questions.filter(question => !question.isDeleted);
  }

  answerQuestion(question: ModelQuestion, isCorrect: boolean): void {
    question[isCorrect ? 'correctCount' : 'wrongCount'] += 1;
    this.attempts.push({questionId: question.id, noteId: question.noteId});
  }

  moveQuestions(questions: ModelQuestion[], noteId: string): void {
    const ids = questions.map(question => question.id);
    const attempts = this.attempts.filter(attempt => ids.includes(attempt.questionId));
    [...questions, ...attempts].forEach(item => (item.noteId = noteId));
  }

  openBatch(id: string, kind: ModelBatch['kind'], questions: ModelQuestion[], time: number): void {
    const snapshots = questions.map(question => ({...question}));
    this.batches.push({id, kind, expiresAt: time + UNDO_WINDOW_MS, snapshots});
    const changes = kind === 'reset' ? {correctCount: 0, wrongCount: 0} : {isDeleted: true};
    questions.forEach(question => Object.assign(question, changes));
  }

  undoBatch(batch: ModelBatch, time: number): void {
    if (time >= batch.expiresAt) {
      return;
    }
    for (const snapshot of batch.snapshots) {
      const question = this.questions.find(({id}) => id === snapshot.id);
      if (question && batch.kind === 'delete') {
        question.isDeleted = false;
      } else if (question) {
        question.correctCount += snapshot.correctCount;
        question.wrongCount += snapshot.wrongCount;
      }
    }
    this.batches = this.batches.filter(other => other !== batch);
  }

  expireBatches(time: number): void {
    const purgedIds = this.batches
      .filter(batch => batch.kind === 'delete' && time >= batch.expiresAt)
      .flatMap(batch => batch.snapshots.map(snapshot => snapshot.id));
    this.questions = this.questions.filter(question => !purgedIds.includes(question.id));
    this.batches = this.batches.filter(batch => time < batch.expiresAt);
  }

  deleteNote(noteId: string): void {
    this.notes = this.notes.filter(note => note.id !== noteId);
    this.questions = this.questions.filter(question => question.noteId !== noteId);
  }

  deleteSubject(subjectId: string): void {
    this.subjectIds = this.subjectIds.filter(id => id !== subjectId);
    this.notes.filter(note => note.subjectId === subjectId).forEach(({id}) => this.deleteNote(id));
  }
}
