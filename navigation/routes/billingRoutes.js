export const BILLING_ROUTES = [
  {
    name: 'Plan',
    path: 'billing',
    getComponent: () => require('../../pages/billing/PlanPage').PlanPage,
  },
  {
    name: 'OrganizationInquiry',
    path: 'billing/organization',
    getComponent: () =>
      require('../../pages/billing/organization/OrganizationInquiryPage')
        .OrganizationInquiryPage,
  },
];
