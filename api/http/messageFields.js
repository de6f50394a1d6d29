/**
 * Express swaps the prototype of each request and response. From then on, V8 builds a new hidden
 * class for every field that is added to them, which is slow and fills the old heap with garbage.
 * So the fields that Express and Node are going to set are added before the swap.
 */
export const declareFields = (req, res) => {
    req.next = undefined;
    req.baseUrl = undefined;
    req.originalUrl = undefined;
    req._parsedUrl = undefined;
    req.params = undefined;
    req.route = undefined;
    req.body = undefined;
    req.length = undefined;
    // A stream inherits this count until its first listener is added.
    req._eventsCount += 0;
    res.locals = undefined;
    res.statusCode = 200;
    res.statusMessage = undefined;
};
