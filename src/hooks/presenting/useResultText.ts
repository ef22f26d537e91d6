import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import type { EndedRun } from '../operations/OperationRun';
import { isDirect, OPERATIONS } from '../operations/rules/operationTable';

/** The result gives one line, such as "Moved to Documents", for an operation that has no report. */
export function useResultText(): (run: EndedRun) => string {
  const t = useTranslate();
  const format = useFormat();
  return ({ name, handled, hasEnded, hasDoneAnything, plan }) => {
    const count = handled.length;
    if (!hasEnded || !isDirect(name)) return t('operation.interrupted', { count });
    const { words } = OPERATIONS[name];
    const target = plan?.target ?? '';
    return hasDoneAnything
      ? t(`${words}.result`, {
          count,
          target: typeof target === 'string' ? format.name(target) : format.folder(target),
        })
      : t(`${words}.nothing`);
  };
}
