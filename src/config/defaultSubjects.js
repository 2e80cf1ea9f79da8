export const DEFAULT_SUBJECTS = [
  { name: 'Math', iconName: 'calculator', accentIndex: 0, isCore: true },
  { name: 'Reading', iconName: 'book', accentIndex: 1, isCore: true },
  { name: 'Writing', iconName: 'pencil', accentIndex: 2, isCore: true },
  { name: 'Science', iconName: 'flask', accentIndex: 3, isCore: true },
  { name: 'History', iconName: 'earth', accentIndex: 4, isCore: true },
  { name: 'Art', iconName: 'color-palette', accentIndex: 5, isCore: false },
  { name: 'Music', iconName: 'musical-notes', accentIndex: 6, isCore: false },
  { name: 'PE', iconName: 'bicycle', accentIndex: 7, isCore: false },
];

export const CUSTOM_SUBJECT_ICON_NAME = 'school';
