import type { Transaction } from '@muster/server/database/transaction';
import type { Scene } from './scene';

export async function seedVideo(_tx: Transaction, _scene: Scene): Promise<void> {}
