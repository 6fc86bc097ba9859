import type {MaterialIconsIconName} from '@react-native-vector-icons/material-icons';

import type {SubjectColorKey, SubjectIconKey} from '../types/entities';
import type {ColorScheme} from './tokens';

export const SUBJECT_COLORS: Record<SubjectColorKey, Record<ColorScheme, string>> = {
  blue: {light: '#1565C0', dark: '#8ABCF7'},
  green: {light: '#1B7A48', dark: '#6FD49B'},
  orange: {light: '#B4530A', dark: '#F5B06E'},
  purple: {light: '#7B3FB8', dark: '#C9A6F2'},
  red: {light: '#C62828', dark: '#F59A95'},
  teal: {light: '#00767F', dark: '#63D2DA'},
  pink: {light: '#B82872', dark: '#F59CC8'},
  slate: {light: '#4D5B70', dark: '#AEBACB'},
};

export const SUBJECT_ICONS: Record<SubjectIconKey, MaterialIconsIconName> = {
  book: 'menu-book',
  mathematics: 'functions',
  biology: 'biotech',
  chemistry: 'science',
  physics: 'bolt',
  language: 'translate',
  history: 'account-balance',
  geography: 'public',
  computing: 'code',
  economics: 'trending-up',
  law: 'gavel',
  medicine: 'medical-services',
  psychology: 'psychology',
  art: 'palette',
  music: 'music-note',
  exam: 'school',
};
