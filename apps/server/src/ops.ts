import { runOps } from './operations/runOps';
import { productionPorts } from './ports';

await runOps({ environment: process.env, ports: productionPorts, argv: process.argv });
