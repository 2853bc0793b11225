import { deferred } from '../ui/deferred';

// On the web, code that two screens share is downloaded at launch. SVG and d3 must not be.
export const Insights = deferred(() => import('./AccountCharts'));
