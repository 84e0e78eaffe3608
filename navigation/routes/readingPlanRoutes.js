export const READING_PLAN_ROUTES = [
  {
    name: 'ReadingPlans',
    path: 'reading-plans',
    getComponent: () =>
      require('../../pages/readingPlans/list/ReadingPlansPage')
        .ReadingPlansPage,
  },
  {
    name: 'ReadingPlanEditor',
    path: 'reading-plans/new',
    getComponent: () =>
      require('../../pages/readingPlans/editor/PlanEditorPage').PlanEditorPage,
  },
  {
    name: 'ReadingPlanDetail',
    path: 'reading-plans/:planId',
    getComponent: () =>
      require('../../pages/readingPlans/detail/PlanDetailPage').PlanDetailPage,
  },
  {
    name: 'ReadingPlanDay',
    path: 'reading-plans/:planId/:dayId',
    getComponent: () =>
      require('../../pages/readingPlans/day/PlanDayPage').PlanDayPage,
  },
];
