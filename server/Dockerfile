# From the repository's root: docker build -f server/Dockerfile -t hitherly-server .
FROM node:22-alpine
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY server/package.json server/
RUN npm ci --workspace server --omit dev --ignore-scripts && npm cache clean --force
COPY server server

USER node
EXPOSE 4000
HEALTHCHECK CMD wget -q -O /dev/null "http://127.0.0.1:$PORT/healthz"
CMD ["node", "--import", "tsx", "server/main.ts"]
