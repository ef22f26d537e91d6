import type { ReactElement } from 'react';
import { BinCard } from '../../components/cards/BinCard';
import { useBinTotal } from '../../hooks/bin/useBin';
import { useFormat } from '../../hooks/language/useFormat';

export function CleanBinCard({ onOpenBin }: { onOpenBin(): void }): ReactElement {
  return <BinCard total={useBinTotal()} format={useFormat()} onPress={onOpenBin} />;
}
