// An accent has five roles: solid (fill behind a white icon or label), tint (card fill), soft
// (track and avatar fill), text (on tint, soft or surface) and mark (bars and icons on a surface).
function createAccent(solid, tint, soft, text, mark = solid) {
  return { solid, tint, soft, text, mark };
}

const SHARED_COLORS = {
  primary: '#2563EB',
  primaryPressed: '#1D4ED8',
  banner: '#1E40AF',
  dangerSolid: '#B91C1C',
  dangerPressed: '#991B1B',
  onSolid: '#FFFFFF',
  onSolidOverlay: 'rgba(255, 255, 255, 0.18)',
  viewerBackground: '#000000',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5F6F86',
  decoration: '#94A3B8',
  link: '#1D4ED8',
  danger: '#B91C1C',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  toast: '#0F172A',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#0B1220',
  surface: '#151E2E',
  surfaceMuted: '#1E293B',
  border: '#273449',
  inputBorder: '#3B4A63',
  text: '#F1F5F9',
  textSecondary: '#B0BDD0',
  textMuted: '#94A3B8',
  decoration: '#64748B',
  link: '#93C5FD',
  danger: '#FCA5A5',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  toast: '#334155',
};

export const LIGHT_ACCENTS = {
  blue: createAccent('#2563EB', '#EFF6FF', '#DBEAFE', '#1E40AF'),
  violet: createAccent('#7C3AED', '#F5F3FF', '#EDE4FE', '#5B21B6'),
  indigo: createAccent('#4F46E5', '#EEF2FF', '#E0E3FC', '#3730A3'),
  teal: createAccent('#0F766E', '#F0FDFA', '#D7EDE9', '#115E59'),
  amber: createAccent('#B45309', '#FFFBEB', '#F7E6D5', '#92400E'),
  pink: createAccent('#BE185D', '#FDF2F8', '#FAE0EC', '#9D174D'),
  sky: createAccent('#0369A1', '#F0F9FF', '#D8ECF8', '#075985'),
  green: createAccent('#15803D', '#F0FDF4', '#D3F2DD', '#166534'),
  slate: createAccent('#475569', '#F1F5F9', '#E2E8F0', '#1E293B'),
  red: createAccent('#B91C1C', '#FEF2F2', '#FEE2E2', '#991B1B'),
};

export const DARK_ACCENTS = {
  blue: createAccent('#2563EB', '#12213F', '#1C3566', '#BFDBFE', '#60A5FA'),
  violet: createAccent('#7C3AED', '#201A40', '#372868', '#DDD6FE', '#A78BFA'),
  indigo: createAccent('#4F46E5', '#1A1D42', '#2B2E6B', '#C7D2FE', '#818CF8'),
  teal: createAccent('#0F766E', '#0D2A2E', '#134543', '#99F6E4', '#2DD4BF'),
  amber: createAccent('#B45309', '#2C2115', '#4C3316', '#FDE68A', '#FBBF24'),
  pink: createAccent('#BE185D', '#30162B', '#551D3F', '#FBCFE8', '#F472B6'),
  sky: createAccent('#0369A1', '#0D253A', '#123E5C', '#BAE6FD', '#38BDF8'),
  green: createAccent('#15803D', '#0E281F', '#16432C', '#BBF7D0', '#4ADE80'),
  slate: createAccent('#475569', '#1E293B', '#334155', '#E2E8F0', '#94A3B8'),
  red: createAccent('#B91C1C', '#32171D', '#571F24', '#FECACA', '#F87171'),
};
