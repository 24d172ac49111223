import admissionTickets from './illustrations/admission-tickets.webp';
import alarmClock from './illustrations/alarm-clock.webp';
import artistPalette from './illustrations/artist-palette.webp';
import ballotBoxWithBallot from './illustrations/ballot-box-with-ballot.webp';
import bell from './illustrations/bell.webp';
import birthdayCake from './illustrations/birthday-cake.webp';
import books from './illustrations/books.webp';
import briefcase from './illustrations/briefcase.webp';
import candy from './illustrations/candy.webp';
import classicalBuilding from './illustrations/classical-building.webp';
import clipboard from './illustrations/clipboard.webp';
import construction from './illustrations/construction.webp';
import dna from './illustrations/dna.webp';
import electricPlug from './illustrations/electric-plug.webp';
import envelope from './illustrations/envelope.webp';
import fire from './illustrations/fire.webp';
import graduationCap from './illustrations/graduation-cap.webp';
import hammerAndWrench from './illustrations/hammer-and-wrench.webp';
import hotBeverage from './illustrations/hot-beverage.webp';
import hourglassDone from './illustrations/hourglass-done.webp';
import key from './illustrations/key.webp';
import laptop from './illustrations/laptop.webp';
import lightBulb from './illustrations/light-bulb.webp';
import magnifyingGlassTiltedLeft from './illustrations/magnifying-glass-tilted-left.webp';
import microscope from './illustrations/microscope.webp';
import partyPopper from './illustrations/party-popper.webp';
import pencil from './illustrations/pencil.webp';
import redHeart from './illustrations/red-heart.webp';
import ringBuoy from './illustrations/ring-buoy.webp';
import robot from './illustrations/robot.webp';
import roundPushpin from './illustrations/round-pushpin.webp';
import seedling from './illustrations/seedling.webp';
import sparkles from './illustrations/sparkles.webp';
import ticket from './illustrations/ticket.webp';
import trophy from './illustrations/trophy.webp';
import worldMap from './illustrations/world-map.webp';
import wrappedGift from './illustrations/wrapped-gift.webp';

/** Composed from Microsoft's Fluent Emoji (MIT). */
export const illustrations = {
  admissionTickets,
  alarmClock,
  artistPalette,
  ballotBoxWithBallot,
  bell,
  birthdayCake,
  books,
  briefcase,
  candy,
  classicalBuilding,
  clipboard,
  construction,
  dna,
  electricPlug,
  envelope,
  fire,
  graduationCap,
  hammerAndWrench,
  hotBeverage,
  hourglassDone,
  key,
  laptop,
  lightBulb,
  magnifyingGlassTiltedLeft,
  microscope,
  partyPopper,
  pencil,
  redHeart,
  ringBuoy,
  robot,
  roundPushpin,
  seedling,
  sparkles,
  ticket,
  trophy,
  worldMap,
  wrappedGift,
};

export type IllustrationName = keyof typeof illustrations;
