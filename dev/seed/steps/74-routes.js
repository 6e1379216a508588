import { gpxFile } from '../../../test/support/gpx.js';
import { createUploadForm } from '../../../test/support/uploads.js';

// Corners as [lat, lng, metres above the sea].
const ROUTES = [
    {
        host: 'maya',
        title: 'Tuesday lakefront loop',
        corners: [
            [41.8972, -87.6186, 180],
            [41.8978, -87.6163, 178],
            [41.9012, -87.6191, 178],
            [41.9027, -87.6237, 179],
            [41.9112, -87.6251, 178],
            [41.9176, -87.6283, 179],
            [41.9262, -87.6301, 181],
            [41.9255, -87.6368, 184],
            [41.9183, -87.6356, 183],
            [41.9113, -87.6305, 185],
            [41.9041, -87.6285, 183],
            [41.8975, -87.6242, 182],
            [41.8972, -87.6186, 180],
        ],
    },
    {
        host: 'tom',
        title: 'Sunday bakery ride',
        corners: [
            [41.9213, -87.7049, 183],
            [41.9285, -87.7073, 184],
            [41.9287, -87.6975, 182],
            [41.9612, -87.6984, 181],
            [41.9757, -87.7043, 183],
            [41.9783, -87.7432, 188],
            [41.9972, -87.7388, 192],
            [41.9982, -87.6706, 186],
            [41.9832, -87.6522, 179],
            [41.9548, -87.6452, 180],
            [41.9325, -87.6541, 182],
            [41.9321, -87.6879, 181],
            [41.9213, -87.7049, 183],
        ],
    },
];

export async function seed({ people, activities }) {
    for (const { host, title, corners } of ROUTES) {
        const points = corners.map(
            ([lat, lng, ele]) => `<rtept lat="${lat}" lon="${lng}"><ele>${ele}</ele></rtept>`,
        );
        const file = createUploadForm(gpxFile(`<rte>${points.join('')}</rte>`));
        await people[host].put(`/activities/${activities[title].id}/route?scope=future`, file);
    }
}
