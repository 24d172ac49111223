import ConfirmationNumberOutlined from '@mui/icons-material/ConfirmationNumberOutlined';
import EmojiEventsOutlined from '@mui/icons-material/EmojiEventsOutlined';
import LightbulbOutlined from '@mui/icons-material/LightbulbOutlined';
import LocalFireDepartmentOutlined from '@mui/icons-material/LocalFireDepartmentOutlined';
import PlaceOutlined from '@mui/icons-material/PlaceOutlined';
import PollOutlined from '@mui/icons-material/PollOutlined';
import SchoolOutlined from '@mui/icons-material/SchoolOutlined';
import StorefrontOutlined from '@mui/icons-material/StorefrontOutlined';
import WorkOutline from '@mui/icons-material/WorkOutline';
import type {SvgIcon} from '@mui/material';
import type {ContentCollectionName} from '@zuckerl/contracts';

export const COLLECTION_ICONS: Record<ContentCollectionName, typeof SvgIcon> = {
  offers: ConfirmationNumberOutlined,
  contests: EmojiEventsOutlined,
  polls: PollOutlined,
  trendItems: LocalFireDepartmentOutlined,
  careerTips: LightbulbOutlined,
  jobs: WorkOutline,
  programmes: SchoolOutlined,
  partners: StorefrontOutlined,
  cities: PlaceOutlined,
};
