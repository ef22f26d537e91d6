import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Heading } from '../../../components/theme/Typography';
import { useAppsOnDemand, useIdleApps } from '../../../hooks/apps/useApps';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import {
  inTierOrder,
  SUGGESTIONS,
  TIERS,
  type Tier,
} from '../../../hooks/suggestions/rules/suggestionTable';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { IdleAppsCard } from './IdleAppsCard';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  suggestions: readonly Suggestion[];
  /** It stands before the suggestions that it adds to. */
  similar: ReactNode;
  onOpen(suggestion: Suggestion): void;
}

/** It draws nothing, so that the cards are not drawn again when their page is covered. */
function AppsReader(): null {
  useAppsOnDemand(useIsFocused());
  return null;
}

/** The cards under their tiers' headings, largest first, with the idle apps among them. */
export function SuggestionCards({ suggestions, similar, onOpen }: Props): ReactElement {
  const t = useTranslate();
  // Of a forgotten folder, only what stands apart may be left.
  const shown = suggestions.filter(({ files, parts }) => files.length > 0 || parts.length === 0);
  const cards = inTierOrder([...shown, { id: 'idleApps' as const, bytes: useIdleApps().bytes }]);
  const hasHeading = (tier: Tier): boolean =>
    tier !== 'safe' && shown.some(({ id }) => SUGGESTIONS[id].tier === tier);
  return (
    <>
      <AppsReader />
      {TIERS.map(tier => (
        <Fragment key={tier}>
          {hasHeading(tier) && <Heading>{t(`tier.${tier}`)}</Heading>}
          {tier === 'choice' && similar}
          {cards
            .filter(({ id }) => SUGGESTIONS[id].tier === tier)
            .map(card =>
              'files' in card ? (
                <SuggestionCard key={card.key} suggestion={card} onOpen={onOpen} />
              ) : (
                <IdleAppsCard key={card.id} />
              ),
            )}
        </Fragment>
      ))}
    </>
  );
}
