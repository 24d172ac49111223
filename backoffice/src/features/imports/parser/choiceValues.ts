import type {FederalState, JobType, ProgrammeLevel} from '@zuckerl/contracts';
import {createAliasLookup} from './createAliasLookup';

export const findJobType = createAliasLookup<JobType>({
  holiday: ['Ferialjob', 'Ferienjob', 'Sommerjob', 'Holiday job', 'Summer job'],
  part_time: ['Teilzeit', 'Teilzeitjob'],
  apprenticeship: ['Lehre', 'Lehrstelle'],
  full_time: ['Vollzeit', 'Vollzeitjob'],
});

export const findProgrammeLevel = createAliasLookup<ProgrammeLevel>({
  university: ['Universität', 'Uni'],
  applied_sciences: ['Fachhochschule', 'FH', 'University of applied sciences'],
  other: ['Andere Ausbildung', 'Andere', 'Sonstige', 'Sonstiges'],
  master: ['Masterstudium', 'Master’s'],
});

export const findFederalState = createAliasLookup<FederalState>({
  Burgenland: ['Bgld.'],
  Kärnten: ['Ktn.', 'Carinthia'],
  Niederösterreich: ['NÖ', 'Lower Austria'],
  Oberösterreich: ['OÖ', 'Upper Austria'],
  Salzburg: ['Sbg.'],
  Steiermark: ['Stmk.', 'Styria'],
  Tirol: ['Tyrol'],
  Vorarlberg: ['Vbg.'],
  Wien: ['Vienna'],
});
