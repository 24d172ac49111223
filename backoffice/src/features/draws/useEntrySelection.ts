import type {CheckboxProps} from '@mui/material';
import type {Entrant} from '@zuckerl/contracts';
import {useState} from 'react';

export interface EntrySelection {
  selectedEntries: Entrant[];
  /** The props of a checkbox that selects all of `entries`. */
  getCheckboxProps: (entries: Entrant[]) => CheckboxProps;
  invertSelection: () => void;
  clearSelection: () => void;
}

/** Only a redraw can exclude a winner. */
function getSelectableIds(entries: Entrant[]): string[] {
  return entries.filter(entry => !entry.isWinner).map(entry => entry.userId);
}

export function useEntrySelection(allEntries: Entrant[]): EntrySelection {
  const [selectedIds, setSelectedIds] = useState(new Set<string>());

  function getCheckboxProps(entries: Entrant[]): CheckboxProps {
    const userIds = getSelectableIds(entries);
    const selectedCount = userIds.filter(userId =>
      selectedIds.has(userId),
    ).length;
    return {
      disabled: userIds.length === 0,
      checked: selectedCount > 0 && selectedCount === userIds.length,
      indeterminate: selectedCount > 0 && selectedCount < userIds.length,
      onChange(_, isChecked) {
        const nextIds = new Set(selectedIds);
        userIds.forEach(userId =>
          isChecked ? nextIds.add(userId) : nextIds.delete(userId),
        );
        setSelectedIds(nextIds);
      },
    };
  }

  return {
    selectedEntries: allEntries.filter(
      entry => !entry.isWinner && selectedIds.has(entry.userId),
    ),
    getCheckboxProps,
    invertSelection: () =>
      setSelectedIds(
        new Set(
          getSelectableIds(allEntries).filter(
            userId => !selectedIds.has(userId),
          ),
        ),
      ),
    clearSelection: () => setSelectedIds(new Set()),
  };
}
