import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICON_NAMES = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
};

export function CheckMark({ role, isChecked }) {
  const { checked, unchecked } = ICON_NAMES[role];
  if (isChecked) return <Icon name={checked} size={24} accent="blue" />;
  return <Icon name={unchecked} size={24} color="textMuted" />;
}

/** A ListRow that is a "checkbox" or a "radio". */
export function CheckRow({ role = 'checkbox', isChecked, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark role={role} isChecked={isChecked} />}
      {...rowProps}
    />
  );
}
