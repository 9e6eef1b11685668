import { faults, type Interceptor } from '../../../../../stand-in';
import { HttpFailure } from '@/core/ports';
import { directHttp } from '@/core/testing/phone';

const FAULTS = {
  'dropped request': faults.dropRequest,
  'lost reply': faults.dropReply,
  timeout: faults.hang,
  'cut connection': faults.cutConnection,
  'cut body': faults.cutBody,
  'proxy page': faults.proxyPage(),
  'proxy 502': faults.proxyPage(502),
  401: faults.status(401),
  429: faults.status(429),
  500: faults.status(500),
  503: faults.status(503),
  '500 after acting': (call, pass) => (pass(), faults.status(500)(call, pass)),
};

/** Text that the firewall, where there is one, never lets through. */
export const FORBIDDEN = 'FORBIDDEN';
export const FIREWALLS = {
  403: faults.proxyPage(403),
  406: faults.proxyPage(406),
  502: faults.proxyPage(502),
  400: faults.status(400),
  drop: faults.dropRequest,
};

/** Holds every request and every reply until the simulation lets it through, in any order. */
export class Wire {
  steps: { (): Promise<void> | void; isPage?: boolean }[] = [];
  faultRate = 0;
  firewall?: string;
  flaw: Interceptor = (_call, pass) => pass();
  /** Every route answers 500. */
  isDown = false;
  writes = 0;

  constructor(private readonly world) {}

  send = (device, request) =>
    new Promise((resolve, reject) => {
      this.steps.push(async () => {
        if (device.dead) return reject(new HttpFailure('aborted'));
        const reply = await this.reachServer(device, request);
        const deliver = () => (reply instanceof Error ? reject(reply) : resolve(reply));
        this.steps.push(Object.assign(deliver, { isPage: request.url.includes('sortby=') }));
      });
    });

  /** With `slowPages`, a page of a list arrives only when nothing else is under way. */
  async step(slowPages: boolean): Promise<void> {
    const quick = slowPages ? this.steps.filter(({ isPage }) => !isPage) : [];
    const step = this.world.dice.pick(quick.length > 0 ? quick : this.steps);
    this.steps.splice(this.steps.indexOf(step), 1);
    await step();
  }

  private async reachServer(device, request) {
    const { dice, nextcloud } = this.world;
    const isStopped = this.firewall !== undefined && String(request.body).includes(FORBIDDEN);
    const chance = this.isDown ? '500' : dice.chance(this.faultRate) ? dice.pick(Object.keys(FAULTS)) : undefined;
    const fault = chance ?? (isStopped ? `firewall ${this.firewall}` : undefined);
    const harm = isStopped && !this.isDown ? FIREWALLS[this.firewall] : FAULTS[fault];
    const stop = nextcloud.intercept(harm ? (call, pass) => harm(call, () => this.flaw(call, pass)) : this.flaw);
    const reply = await directHttp(nextcloud)
      .send(request)
      .catch((error) => error);
    stop();
    this.world.note(() => {
      const body = typeof request.body === 'string' ? request.body.slice(0, 200) : '';
      return `  ${device.name} ${request.method} ${request.url.split('/v2/')[1]} ${body} → ${fault ?? reply.status ?? 'no reply'}`;
    });
    if (request.method !== 'GET' && !isStopped) {
      this.writes++;
      this.world.observe(device.name, fault !== undefined);
    }
    return reply;
  }
}
