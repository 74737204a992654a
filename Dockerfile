FROM node:22-bookworm AS build
WORKDIR /pfmail

# The manifests come first, so that a change to the source reuses the installed packages.
COPY package.json package-lock.json .npmrc ./
COPY app/package.json app/
COPY common/package.json common/
RUN npm ci --ignore-scripts --no-audit --no-fund

COPY . .
RUN npm run build
# What is left is the server's own packages, at their locked versions, with SQLite's binary.
RUN npm pkg delete workspaces devDependencies scripts && npm prune --no-audit --no-fund && npm rebuild

FROM node:22-bookworm-slim
COPY --from=build /pfmail/package.json /pfmail/
COPY --from=build /pfmail/node_modules /pfmail/node_modules
COPY --from=build /pfmail/dist /pfmail/dist
RUN ln -s /pfmail/dist/server/pfmail.js /usr/local/bin/pfmail && install -d -o node -g node -m 700 /data

USER node
ENV DATA_DIR=/data
VOLUME /data
EXPOSE 8080 2525
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 8080}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["pfmail", "serve"]
