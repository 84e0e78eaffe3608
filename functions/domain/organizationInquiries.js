import {z} from 'zod';

export const ORGANIZATION_SIZES = [
  'upTo150',
  'upTo500',
  'upTo2000',
  'over2000',
];
export const MAX_INQUIRY_NAME_LENGTH = 120;
export const MAX_INQUIRY_MESSAGE_LENGTH = 2000;

const MAX_EMAIL_LENGTH = 254;

const nameSchema = z
  .string()
  .trim()
  .max(MAX_INQUIRY_NAME_LENGTH, 'billing.inquiry.tooLong');

/** Shared by the form and the server. Error messages are translation keys. */
export const organizationInquirySchema = z.object({
  organizationName: nameSchema.min(1, 'billing.inquiry.organizationRequired'),
  size: z.enum(ORGANIZATION_SIZES, 'billing.inquiry.sizeRequired'),
  contactName: nameSchema.min(1, 'billing.inquiry.contactRequired'),
  email: z
    .string()
    .trim()
    .max(MAX_EMAIL_LENGTH, 'billing.inquiry.emailInvalid')
    .pipe(z.email('billing.inquiry.emailInvalid')),
  message: z
    .string()
    .trim()
    .max(MAX_INQUIRY_MESSAGE_LENGTH, 'billing.inquiry.tooLong'),
});
