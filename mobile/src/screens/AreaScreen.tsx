import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnYieldTile } from '../components/area/OwnYieldTile';
import { ProvinceComparison } from '../components/area/ProvinceComparison';
import { PickerField } from '../components/forms/PickerField';
import { Columns } from '../components/layout/Columns';
import { PageFrame } from '../components/layout/PageFrame';
import { ScrollPage } from '../components/layout/ScrollPage';
import { TapShield } from '../components/layout/TapShield';
import { WaitingPage } from '../components/layout/WaitingPage';
import { ChoiceList } from '../components/lists/ChoiceList';
import { FailureNotice } from '../components/ui/FailureNotice';
import { Notice } from '../components/ui/Notice';
import { Panel } from '../components/ui/Panel';
import { useArea } from '../hooks/area/useArea';
import { useProvincePicker } from '../hooks/area/useProvincePicker';

export function AreaScreen() {
  const { t } = useTranslation();
  const { query, isSetUp, province, isFirstUse, skip, seasonId, pickSeason, ownYield } = useArea();
  const picker = useProvincePicker();
  const [wasAnswered, setAnswered] = useState(false);
  const title = t('tabs.Area');

  if (query.status !== 'ready') return <WaitingPage title={title} query={query} />;
  if (isFirstUse) {
    const answer = (picked: string | undefined) => {
      setAnswered(true);
      if (picked) void picker.keep(picked);
      else skip();
    };
    return (
      <PageFrame testID="area" title={picker.prompt.title}>
        <FailureNotice error={picker.error} during="save" />
        <ChoiceList {...picker.prompt} cancelLabel={t('area.notNow')} onAnswer={answer} />
      </PageFrame>
    );
  }
  return (
    <ScrollPage testID="area" title={title}>
      {isSetUp && (
        <PickerField
          id="province"
          label={t('area.province')}
          value={picker.name}
          onPress={picker.pick}
        />
      )}
      <PickerField
        id="area-season"
        label={t('area.season')}
        value={seasonId}
        onPress={pickSeason}
      />
      <FailureNotice error={picker.error} during="save" />
      {isSetUp && province ? (
        <ProvinceComparison
          key={province + seasonId}
          province={province}
          seasonId={seasonId}
          ownYield={ownYield}
        />
      ) : (
        <Panel>
          <Columns>
            <OwnYieldTile ownYield={ownYield} />
          </Columns>
          <Notice
            testID="no-comparison"
            message={t(isSetUp ? 'area.chooseToCompare' : 'area.notSetUp')}
          />
        </Panel>
      )}
      {wasAnswered && <TapShield />}
    </ScrollPage>
  );
}
