import { BLACK, WHITE } from '../../../src/styles/artwork/colors';
import * as layouts from '../filmLayouts';
import { defineSeries } from './defineSeries';

export const europeanDesigns = [
  ...defineSeries(layouts.stepWedge, '#F4F4F1', [
    ['rollei-rpx-25', 'RPX', '#F7D22E', BLACK],
    ['rollei-rpx-100', 'RPX', BLACK, '#6BD46F'],
    ['rollei-rpx-400', 'RPX', '#A8142F', WHITE],
  ]),
  ...defineSeries(layouts.rings, '#C5C8CC', [
    ['rollei-retro-80s', 'Retro', '#383D42', '#8FE08A', '80S'],
    ['rollei-retro-400s', 'Retro', '#3D332C', '#FFA64D', '400S'],
  ]),
  ...defineSeries(layouts.arc, '#C5C8CC', [
    ['rollei-superpan-200', 'Superpan', '#5D3591', WHITE],
    ['rollei-infrared-400', 'Infrared', '#131F47', '#FF6E66'],
    ['rollei-ortho-25-plus', 'Ortho Plus', BLACK, WHITE],
  ]),
  ...defineSeries(layouts.chevron, '#43474D', [
    ['adox-chs-100-ii', 'CHS II', '#F5862A', BLACK],
    ['adox-cms-20-ii', 'CMS II', '#C42A25', WHITE],
    ['adox-hr-50', 'HR-50', '#1D1F22', '#FF6557'],
  ]),
  ...defineSeries(layouts.slideMount, '#F5862A', [['adox-scala-50', 'Scala', '#43474D', WHITE]]),
  ...defineSeries(layouts.wave, '#F4F4F1', [
    ['orwo-wolfen-nc500', 'Wolfen', '#101B2E', '#62B0FF', 'NC500'],
    ['orwo-wolfen-nc400', 'Wolfen', '#16683F', '#D3F7C6', 'NC400'],
    ['orwo-wolfen-np100', 'Wolfen', BLACK, '#6BD48C', 'NP100'],
  ]),
  ...defineSeries(layouts.perforations, '#F4F4F1', [['orwo-un54', 'UN54', '#3B3E44', WHITE]]),
  ...defineSeries(layouts.scallops, '#F3E9CF', [
    ['foma-fomapan-100', 'Fomapan', '#172858', '#FFD53D'],
    ['foma-fomapan-200', 'Fomapan', '#12502F', '#FFAE57'],
    ['foma-fomapan-400', 'Fomapan', '#172858', '#68DB8A'],
    ['foma-ortho-400', 'Ortho', '#0D6C6C', '#C9F5D0'],
  ]),
  ...defineSeries(layouts.slideMount, '#172858', [
    ['foma-fomapan-r-100', 'Fomapan R', '#CDD1D6', '#172858'],
  ]),
  ...defineSeries(layouts.sideBars, BLACK, [
    ['ferrania-p30', 'P30', '#F6C928', BLACK],
    ['ferrania-p33', 'P33', '#F3EFE6', BLACK],
    ['ferrania-orto-50', 'Orto', '#22753F', WHITE],
  ]),
  ...defineSeries(layouts.chevron, '#CED2D7', [
    ['agfaphoto-apx-100', 'APX', '#FAFAF8', '#CF2222'],
    ['agfaphoto-apx-400', 'APX', '#2B2E33', '#FF7468'],
  ]),
  ...defineSeries(layouts.arc, '#FAFAF8', [
    ['agfaphoto-vista-plus-200', 'Vista Plus', '#C01A20', '#FFEA6B'],
  ]),
  ...defineSeries(layouts.pinstripe, '#F6F0E6', [
    ['bergger-pancro-400', 'Pancro', '#69172D', WHITE],
  ]),
];
