import { emailSchema } from '@muster/domain/accounts/signIn';
import { nameSchema } from '@muster/domain/input/fields';
import { disciplineSchema } from '@muster/domain/organizations/department';
import { organizationKindSchema } from '@muster/domain/organizations/organization';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { withCommandDatabase } from '../database/commandDatabase';
import { addDepartment } from '../modules/organizations/service';
import { runProgram } from '../runProgram';

const USAGE =
  'Usage: npm run add-department -- --organization NAME --kind city --name Fire --discipline fire --admin EMAIL';

const optionsSchema = z.object({
  organization: nameSchema,
  kind: organizationKindSchema.default('city'),
  name: nameSchema,
  discipline: disciplineSchema,
  admin: emailSchema,
});

await runProgram(async () => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { organization: text, kind: text, name: text, discipline: text, admin: text },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) {
    const problems = error.issues.map((issue) => `--${issue.path.join()}: ${issue.message}`);
    throw new Error([...problems, USAGE].join('\n'));
  }

  await withCommandDatabase((db) => db.transaction((tx) => addDepartment(tx, options)));
  console.log(`Added ${options.name} to ${options.organization}. ${options.admin} can sign in.`);
});
