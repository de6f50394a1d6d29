/** `changing(change)`: a director's route that does `change(ctx, loaded)` to its path's record, and replies with that. */
export const changingRoute = (load, show) => (change) => ({
    access: 'director',
    show,
    async write(ctx) {
        await change(ctx, await load(ctx, ctx.params.id));
        return show(ctx, ctx.params.id);
    },
});
