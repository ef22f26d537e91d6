import findLastIndex from 'lodash/findLastIndex';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { Heading } from '../../components/theme/Typography';
import { ownNameOf } from '../../hooks/fileIndex/rules/binPlace';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { OperationSummary } from '../../hooks/operations/operationSlice';
import type { FileAtPlace } from '../../hooks/operations/rules/FileAtPlace';
import { sheetLines } from '../../hooks/operations/rules/sheetLines';
import { atOnce } from '../../hooks/work/rules/Work';
import { SheetList } from './SheetList';

/** With its folder's name, where it was that one which changed. */
function newNameOf({ item, absolutePath }: FileAtPlace): string {
  const names = absolutePath.split('/');
  const oldNames = `${item.folder.path}/${ownNameOf(item)}`.split('/');
  const start = findLastIndex(names, name => !oldNames.includes(name));
  return names.slice(start).join('/');
}

/** A summary's content, followed by each file that failed, with its reason, and each that had to get another name. */
export function ExceptionList({
  run: { failures, renames },
  children,
}: Pick<OperationSummary, 'run'> & { children: ReactNode }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const exceptions = useMemo(
    () => new Map([...failures, ...renames].map(each => [each.item, each])),
    [failures, renames],
  );
  const lines = useMemo(() => atOnce(sheetLines([...exceptions.keys()])), [exceptions]);
  const header = (
    <View style={[layout.gutter, layout.stack]}>
      {children}
      {failures.length > 0 && renames.length === 0 && (
        <Heading>{t('operation.failuresTitle')}</Heading>
      )}
    </View>
  );
  return (
    <SheetList
      header={header}
      lines={lines}
      startsOpen
      remarkOn={item => {
        const exception = exceptions.get(item);
        return exception && 'absolutePath' in exception
          ? t('operation.newName', { name: format.name(newNameOf(exception)) })
          : t(`outcome.${exception?.outcome ?? 'system'}`);
      }}
    />
  );
}
