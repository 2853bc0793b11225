import * as z from 'zod';

/** Thrown to answer with anything but success. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: unknown;
  readonly headers: Record<string, string>;

  constructor(status: number, body: unknown, headers: Record<string, string> = {}) {
    super(`Refused with ${status}`);
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

export const problemType = (name: string) => `https://api.x.com/2/problems/${name}`;

export const plainProblem = (status: number, title: string, detail = title) => ({
  type: 'about:blank',
  title,
  detail,
  status,
});

export const unauthorized = () => new Refusal(401, plainProblem(401, 'Unauthorized'));

export const forbidden = (detail: string, type?: string) =>
  new Refusal(403, {
    ...plainProblem(403, 'Forbidden', detail),
    ...(type && { type: problemType(type) }),
  });

export const invalid = (message: string, parameters: Record<string, unknown[]> = {}) =>
  new Refusal(400, {
    errors: [{ parameters, message }],
    title: 'Invalid Request',
    detail: 'One or more parameters to your request was invalid.',
    type: problemType('invalid-request'),
  });

export const Id = z.string().regex(/^\d{1,19}$/);

export function validated<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `$.${path.join('.')}: ${message}`);
  throw invalid(causes.join('; '));
}

type Resource = 'tweet' | 'user';

const about = (resource: Resource, parameter: string, value: string) => ({
  resource_type: resource,
  resource_id: value,
  parameter,
  value,
});

// These three are items of `errors` in a reply whose status is 200.

export const notFound = (resource: Resource, parameter: string, value: string) => ({
  ...about(resource, parameter, value),
  title: 'Not Found Error',
  detail: `Could not find ${resource} with ${parameter}: [${value}].`,
  type: problemType('resource-not-found'),
});

export const notAuthorized = (resource: Resource, parameter: string, value: string) => ({
  ...about(resource, parameter, value),
  section: parameter.startsWith('referenced') ? 'includes' : 'data',
  title: 'Authorization Error',
  detail: `Sorry, you are not authorized to see the ${resource} with ${parameter}: [${value}].`,
  type: problemType('not-authorized-for-resource'),
});

export const suspended = (parameter: string, value: string) => ({
  ...about('user', parameter, value),
  title: 'Forbidden',
  detail: `User has been suspended: [${value}].`,
  type: problemType('resource-unavailable'),
});
