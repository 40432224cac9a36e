import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/layout/Sheet';
import type { Place } from '@/types/journal';
import type { Coordinate } from '@/types/places';

import { CustomPlaceForm } from './CustomPlaceForm';
import { PlaceSearchPage } from './PlaceSearchPage';

interface PlacePickerSheetProps {
  isVisible: boolean;
  /** The memory's place when the sheet opens. */
  initialPlace: Place | null;
  onChange: (place: Place | null) => void;
  onClose: () => void;
}

export function PlacePickerSheet({
  isVisible,
  initialPlace,
  onChange,
  onClose,
}: PlacePickerSheetProps): ReactNode {
  const { t } = useTranslation('places');
  // Held in state so that the content does not change while the sheet closes.
  const [currentPlace] = useState(initialPlace);
  const [page, setPage] = useState<'search' | 'create' | 'rename'>('search');
  // The search text is also a new place's name, so that neither is lost when the page changes.
  const [query, setQuery] = useState('');
  const [ownName, setOwnName] = useState(currentPlace?.name ?? '');
  const [movedPin, setMovedPin] = useState<Coordinate | null>(null);

  function openForm(form: 'create' | 'rename'): void {
    setMovedPin(null);
    setPage(form);
  }

  function renderPage(): ReactNode {
    const formProps = { movedPin, onPinChange: setMovedPin, onSubmit: onChange };
    if (page === 'create')
      return <CustomPlaceForm name={query} onNameChange={setQuery} original={null} {...formProps} />;
    if (page === 'rename')
      return (
        <CustomPlaceForm name={ownName} onNameChange={setOwnName} original={currentPlace} {...formProps} />
      );
    return (
      <PlaceSearchPage
        isActive={isVisible}
        query={query}
        currentPlace={currentPlace}
        onQueryChange={setQuery}
        onSelect={onChange}
        onCreate={() => openForm('create')}
        onRename={() => openForm('rename')}
      />
    );
  }

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title={t(`picker.titles.${page}`)}
      onClose={page === 'search' ? onClose : () => setPage('search')}
    >
      {renderPage()}
    </Sheet>
  );
}
