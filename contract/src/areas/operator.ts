import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';

const operatorSchema = z.object({
  name: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorEndpoints = {
  getOperator: defineEndpoint({
    summary: 'Get the name and contact address of the operator of this server',
    method: 'GET',
    path: '/operator',
    access: 'public',
    response: operatorSchema,
  }),
};
