import { firstYearOf, seasonOf, seasonStartingIn, type SeasonId } from '@olive/core/calendar';
import { seasonFigures } from '@olive/core/diary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { useDiary } from '../diary/useDiary';
import { dataOf } from '../useLiveQuery';

export function useArea() {
  const { t } = useTranslation();
  const { choose } = usePrompts();
  const isSetUp = useServices().pool !== null;
  const { province } = useSettings().settings;
  const query = useDiary();
  const [pickedSeason, setPickedSeason] = useState<SeasonId>();
  const [isSkipped, setSkipped] = useState(false);

  const seasons = dataOf(query)?.seasons ?? [];
  const thisYear = firstYearOf(seasonOf(useToday()));
  // Until the new harvest starts, last season is the one worth comparing.
  const seasonId = pickedSeason ?? seasons[0]?.seasonId ?? seasonStartingIn(thisYear);
  const own = seasons.find((season) => season.seasonId === seasonId);

  async function pickSeason() {
    const recent = [thisYear, thisYear - 1].map(seasonStartingIn);
    const offered = [...new Set([...recent, ...seasons.map((season) => season.seasonId)])];
    const choices = offered
      .sort()
      .reverse()
      .map((value) => ({ value, label: value }));
    const picked = await choose({ title: t('area.season'), choices, selected: seasonId });
    if (picked) setPickedSeason(picked);
  }

  return {
    query,
    isSetUp,
    province,
    isFirstUse: isSetUp && province === null && !isSkipped,
    skip: () => setSkipped(true),
    seasonId,
    pickSeason,
    ownYield: own && seasonFigures(own).yieldPercent,
  };
}
