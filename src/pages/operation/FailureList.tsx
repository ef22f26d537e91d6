import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Heading } from '../../components/Typography';
import type { Failure } from '../../hooks/operations/OperationRun';
import { sheetLines } from '../../hooks/operations/rules/sheetLines';
import { SheetList } from './SheetList';

/** A summary's content, followed by each file that failed, with its reason. */
export function FailureList({
  failures,
  children,
}: {
  failures: Failure[];
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const outcomes = useMemo(
    () => new Map(failures.map(({ item, outcome }) => [item, outcome])),
    [failures],
  );
  const lines = useMemo(() => sheetLines([...outcomes.keys()], []), [outcomes]);
  const header = (
    <View style={[layout.gutter, layout.stack]}>
      {children}
      {failures.length > 0 && <Heading>{t('operation.failuresTitle')}</Heading>}
    </View>
  );
  return (
    <SheetList
      header={header}
      lines={lines}
      startsOpen
      remarkOn={item => t(`outcome.${outcomes.get(item) ?? 'system'}`)}
    />
  );
}
