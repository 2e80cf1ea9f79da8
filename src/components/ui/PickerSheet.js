import { useState } from 'react';

import { getNameKey } from '../../domain/names';
import { ListCard } from './Card';
import { CheckRow } from './CheckRow';
import { Notice } from './Notice';
import { Sheet, SheetTextField } from './Sheet';

function OptionList({ options, selectedValue, searchLabel, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ title, keywords = '' }) =>
    getNameKey(`${title} ${keywords}`).includes(getNameKey(searchText)),
  );
  return (
    <>
      {searchLabel && (
        <SheetTextField
          aria-label={searchLabel}
          placeholder={searchLabel}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <Notice
          icon="search"
          message={`Nothing matches “${searchText.trim()}”. Check the spelling.`}
        />
      ) : (
        <ListCard role="radiogroup">
          {matches.map(({ value, keywords, ...rowProps }) => (
            <CheckRow
              key={String(value)}
              role="radio"
              isChecked={value === selectedValue}
              onPress={() => onSelect(value)}
              {...rowProps}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

/**
 * Picks one option and closes. An option is { value, keywords } plus ListRow's props; searchLabel
 * adds a search field; children go under the list.
 */
export function PickerSheet({ title, onSelect, onClose, children, ...listProps }) {
  function selectValue(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} isTall={Boolean(listProps.searchLabel)} onClose={onClose}>
      <OptionList {...listProps} onSelect={selectValue} />
      {children}
    </Sheet>
  );
}
