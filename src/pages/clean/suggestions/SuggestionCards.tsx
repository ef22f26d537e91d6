import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Heading } from '../../../components/Typography';
import { useAppsOnDemand, useIdleApps } from '../../../hooks/apps/useApps';
import {
  inTierOrder,
  SUGGESTIONS,
  TIERS,
  type Suggestion,
  type Tier,
} from '../../../hooks/clean/rules/suggestions/Suggestion';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { IdleAppsCard } from './IdleAppsCard';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  suggestions: readonly Suggestion[];
  /** It stands before the suggestions that it adds to. */
  similar: ReactNode;
  /** It stands after the suggestions of copies. */
  originals?: ReactNode;
  onOpen(suggestion: Suggestion): void;
}

/** It draws nothing, so that the cards are not drawn again when their page is covered. */
function AppsReader(): null {
  useAppsOnDemand(useIsFocused());
  return null;
}

/** The cards under their tiers' headings, largest first, with the idle apps among them. */
export function SuggestionCards({ suggestions, similar, originals, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const cards = inTierOrder([
    ...suggestions,
    { id: 'idleApps' as const, bytes: useIdleApps().bytes },
  ]);
  const hasHeading = (tier: Tier): boolean =>
    tier !== 'safe' && suggestions.some(({ id }) => SUGGESTIONS[id].tier === tier);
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
              card.id === 'idleApps' ? (
                <IdleAppsCard key={card.id} />
              ) : (
                <SuggestionCard key={card.key} suggestion={card} onOpen={onOpen} />
              ),
            )}
          {tier === 'elsewhere' && originals}
        </Fragment>
      ))}
    </>
  );
}
