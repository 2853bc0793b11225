import * as z from 'zod/mini';
import { pageSchema } from '@/protocol/sync';
import { BODIES } from './bodies';

// zod passes over a schema that it cannot compile, and sync would only be slower.
test.each(Object.entries({ ...BODIES, page: pageSchema }))(
  'the %s schema compiles',
  (_, schema) => {
    expect(() => z.compile(schema, { strict: true })).not.toThrow();
  },
);
