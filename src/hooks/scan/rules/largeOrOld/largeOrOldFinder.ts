import { CAUTION } from '../../../operations/rules/cautions';
import { toRow } from '../CleanRow';
import { isOld, isRecent } from '../Criteria';
import { isOrdinaryFile, isOrdinaryFolder, type FileFinder } from '../Finder';
import { cautionOfInstaller } from '../installers/installerFinder';

const { personal, recent } = CAUTION;

/** Finds the files that pass a threshold of Settings. */
export const largeOrOldFinder: FileFinder = {
  looksIn: isOrdinaryFolder,
  rowOf(file, criteria) {
    const old = isOld(file, criteria);
    const large = file.sizeBytes >= criteria.largeBytes;
    if (!(old || large) || !isOrdinaryFile(file)) return null;
    const cautions = file.kind === 'installer' ? personal | cautionOfInstaller(file) : personal;
    if (old) return toRow(file, 'largeOrOld', large ? 'largeAndOld' : 'old', cautions);
    return toRow(
      file,
      'largeOrOld',
      'large',
      isRecent(file, criteria) ? cautions | recent : cautions,
    );
  },
};
