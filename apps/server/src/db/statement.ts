import { type SQL, sql } from 'drizzle-orm';

/**
 * A placeholder whose value the planner cannot see. A prepared statement then keeps one plan, where PostgreSQL would
 * plan again for each request, which takes longer than running these queries.
 */
export const argument = (name: string, type: string): SQL => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

export const studentId = argument('userId', 'uuid');
