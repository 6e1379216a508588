import { accountRoutes } from './account/routes.js';
import { activityJobs } from './activities/jobs.js';
import { activityRoutes } from './activities/routes.js';
import { authJobs } from './auth/jobs.js';
import { authRoutes } from './auth/routes.js';
import { blockRoutes } from './blocks/routes.js';
import { calendarRoutes } from './calendar/routes.js';
import { cheerRoutes } from './cheers/routes.js';
import { commentRoutes } from './comments/routes.js';
import { feedRoutes } from './feed/routes.js';
import { friendRoutes } from './friends/routes.js';
import { groupActivityRoutes } from './groups/activityRoutes.js';
import { memberRoutes } from './groups/memberRoutes.js';
import { moderationRoutes } from './groups/moderationRoutes.js';
import { groupRoutes } from './groups/routes.js';
import { hideRoutes } from './hides/routes.js';
import { requestJobs } from './http/jobs.js';
import { serviceRoutes } from './http/routes.js';
import { linkPageRoutes } from './links/pageRoutes.js';
import { linkRoutes } from './links/routes.js';
import { notificationJobs } from './notifications/jobs.js';
import { notificationRoutes } from './notifications/routes.js';
import { pageRoutes } from './pages/routes.js';
import { hostRoutes } from './participation/hostRoutes.js';
import { participationRoutes } from './participation/routes.js';
import { peopleRoutes } from './people/routes.js';
import { photoJobs } from './photos/jobs.js';
import { photoRoutes } from './photos/routes.js';
import { privacyJobs } from './privacy/jobs.js';
import { privacyRoutes } from './privacy/routes.js';
import { realtimeRoutes } from './realtime/routes.js';
import { recordRoutes } from './record/routes.js';
import { reportRoutes } from './reports/routes.js';
import { seriesJobs } from './series/jobs.js';
import { seriesRoutes } from './series/routes.js';
import { staffPageRoutes } from './staff/pageRoutes.js';
import { staffRoutes } from './staff/routes.js';
import { trackJobs } from './tracks/jobs.js';
import { trackRoutes } from './tracks/routes.js';

export const ROUTES = [
    accountRoutes,
    activityRoutes,
    authRoutes,
    blockRoutes,
    calendarRoutes,
    cheerRoutes,
    commentRoutes,
    feedRoutes,
    friendRoutes,
    groupActivityRoutes,
    memberRoutes,
    moderationRoutes,
    groupRoutes,
    hideRoutes,
    serviceRoutes,
    linkPageRoutes,
    linkRoutes,
    notificationRoutes,
    pageRoutes,
    hostRoutes,
    participationRoutes,
    peopleRoutes,
    photoRoutes,
    privacyRoutes,
    realtimeRoutes,
    recordRoutes,
    reportRoutes,
    seriesRoutes,
    staffPageRoutes,
    staffRoutes,
    trackRoutes,
];

/** Each declares its work with `app.schedule`. */
export const JOBS = [
    activityJobs,
    authJobs,
    requestJobs,
    notificationJobs,
    photoJobs,
    privacyJobs,
    seriesJobs,
    trackJobs,
];
