import { useState } from 'react';

import { ChooseFileStep } from './ChooseFileStep';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { RowListStep } from './RowListStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const flow = useImportFlow();
  const [listName, setListName] = useState(null);

  if (!flow.file) return <ChooseFileStep flow={flow} />;
  if (!flow.preview) return <ColumnsStep flow={flow} />;
  if (listName) {
    return (
      <RowListStep preview={flow.preview} listName={listName} onBack={() => setListName(null)} />
    );
  }
  if (flow.result) return <ResultStep flow={flow} onOpenList={setListName} />;
  return <PreviewStep flow={flow} onOpenList={setListName} />;
}
