import type {ReactElement} from 'react';
import {Route, Routes} from 'react-router-dom';
import {CampaignListPage} from './CampaignListPage';
import {CampaignPage} from './CampaignPage';
import {PushFormPage} from './PushFormPage';

export default function PushRoutes(): ReactElement {
  return (
    <Routes>
      <Route index element={<CampaignListPage />} />
      <Route path="create" element={<PushFormPage />} />
      <Route path=":campaignId" element={<CampaignPage />} />
    </Routes>
  );
}
