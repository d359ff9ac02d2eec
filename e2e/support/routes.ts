import type { RouteDetail } from '../../app/src/api/types';
import type { Position } from '../../app/src/domain/geometry';
import { prepareRoute } from '../../app/src/domain/route/followedRoute';
import { getPositionAt } from '../../app/src/domain/route/routeLine';
import { moveToward } from '../../app/test/moveToward';
import { runSql } from './environment';
import { fetchJson, type Phone } from './phone';

const WALKING_SPEED_MPS = 1.4;
const STEP_M = 100;
export const HOUR_S = 3600;

/** Returns the first sample route that meets the SQL `condition` and has enough places. */
export async function findRoute(condition: string, minPlaceCount = 0): Promise<RouteDetail> {
    const ids = runSql(
        `SELECT id FROM routes WHERE provider_name = 'sample' AND is_visible AND ${condition} ORDER BY id`,
    );
    for (const id of ids.split('\n')) {
        const route = await fetchJson<RouteDetail>(`/routes/${id}`);
        if (route.places.length >= minPlaceCount) {
            return route;
        }
    }
    throw new Error(`No sample route with ${minPlaceCount} places matches ${condition}`);
}

export async function openRoute(phone: Phone, route: RouteDetail) {
    await phone.navigate('RouteDetail', { routeId: route.id });
    await phone.page.getByRole('heading', { name: route.name }).last().waitFor();
}

/** Opens a variant that the sample data lacks, without changing what other tests read. */
export async function openModifiedRoute(
    phone: Phone,
    route: RouteDetail,
    changes: Partial<RouteDetail>,
) {
    await phone.page.route(`**/routes/${route.id}`, async (request) =>
        request.fulfill({ response: await request.fetch(), json: { ...route, ...changes } }),
    );
    await openRoute(phone, route);
}

/** Walks a route faster than real time, by dating its fixes as a walker's would be. */
export class Hiker {
    private readonly followed;
    // Ahead of the clock, so that a slow machine does not make the signal seem lost.
    private timestamp = Date.now() + HOUR_S * 1000;
    private alongM = 0;

    constructor(
        private readonly phone: Phone,
        private readonly route: RouteDetail,
    ) {
        this.followed = prepareRoute(route);
    }

    /** Leaves the stand-in's GPS silent, so that the app gets only the fixes that a test sends. */
    async startFollowing() {
        await this.phone.page.evaluate(() =>
            window.preview.standIns.device.location.fix.setValue(null),
        );
        await openRoute(this.phone, this.route);
        await this.phone.getButton('Start following').click();
        await this.phone.getButton('Stop').waitFor();
    }

    async sendFix(position: Position, elapsedS = 2) {
        this.timestamp += elapsedS * 1000;
        await this.phone.page.evaluate(
            (fix) => window.preview.standIns.tracking.adapters.locationTask.emitFix(fix),
            { ...position, timestamp: this.timestamp },
        );
    }

    async walkTo(targetM: number) {
        do {
            await this.sendFix(this.getPosition(), STEP_M / WALKING_SPEED_MPS);
            this.alongM += Math.max(-STEP_M, Math.min(STEP_M, targetM - this.alongM));
        } while (this.alongM !== targetM);
        await this.sendFix(this.getPosition(), STEP_M / WALKING_SPEED_MPS);
    }

    getPosition(alongM = this.alongM): Position {
        return getPositionAt(this.followed.line, alongM);
    }

    /** Returns a position beside the present one that is `offsetM` from the whole route. */
    getPositionOffRoute(offsetM: number): Position {
        const candidates = Array.from({ length: 360 }, (_, bearing) =>
            moveToward(this.getPosition(), bearing, offsetM),
        );
        const getOffsetM = (position: Position) =>
            this.followed.index.findNearest(position).offsetM;
        return candidates.sort((first, second) => getOffsetM(second) - getOffsetM(first))[0];
    }

    async strayOffRoute(fixCount: number, offsetM = 150) {
        for (let count = 0; count < fixCount; count++) {
            await this.sendFix(this.getPositionOffRoute(offsetM));
        }
    }
}
