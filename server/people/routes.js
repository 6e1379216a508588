import { activity } from '@turnout/rules/activities.js';
import { activityListQuery } from '@turnout/rules/feed.js';
import {
    peopleQuery,
    personProfile,
    relatedPerson,
    suggestedPerson,
} from '@turnout/rules/friends.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { idParams } from '../http/schemas.js';
import { listHosted, readProfile } from './profile.js';
import { searchPeople } from './search.js';
import { suggestPeople } from './suggestions.js';

export async function peopleRoutes(app) {
    app.get(
        '/users',
        {
            schema: {
                summary: 'Search people by name or handle',
                querystring: peopleQuery,
                response: { 200: pageOf(relatedPerson) },
            },
        },
        ({ viewer, query }) => searchPeople(app.db, viewer, query),
    );

    app.get(
        '/users/suggestions',
        {
            schema: {
                summary: 'People nearby whom I may want to add',
                querystring: pageQuery,
                response: { 200: pageOf(suggestedPerson) },
            },
        },
        ({ viewer, query }) => suggestPeople(app.db, viewer, query),
    );

    app.get(
        '/users/:id',
        {
            schema: {
                summary: 'One profile',
                params: idParams('id'),
                response: { 200: personProfile },
            },
        },
        ({ viewer, params }) => readProfile(app.db, viewer, params.id),
    );

    app.get(
        '/users/:id/activities',
        {
            schema: {
                summary: 'The upcoming activities that a person hosts',
                params: idParams('id'),
                querystring: activityListQuery,
                response: { 200: pageOf(activity) },
            },
        },
        ({ viewer, params, query }) => listHosted(app.db, viewer, params.id, query),
    );
}
