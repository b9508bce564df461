import { fireEvent, render, screen } from "@testing-library/react-native";

import { ListRow } from "../list-row";
import { PagedList, type PagedQueryState } from "../paged-list";
import { Text } from "../text";

describe("PagedList", () => {
  function renderPagedList(state: Partial<PagedQueryState<string>>) {
    const query = {
      data: ["Dana Ruiz"],
      isError: false,
      hasNextPage: false,
      isFetchingNextPage: false,
      refetch: jest.fn(),
      fetchNextPage: jest.fn(),
      ...state,
    };
    render(
      <PagedList
        query={query}
        renderItem={(name) => <ListRow title={name} />}
        empty={<Text>No clients</Text>}
      />,
    );
    return query;
  }

  it("does not show the empty state while loading", () => {
    renderPagedList({ data: undefined });

    expect(screen.queryByText("No clients")).toBeNull();
  });

  it("shows the empty state when there are no items", () => {
    renderPagedList({ data: [] });

    expect(screen.getByText("No clients")).toBeOnTheScreen();
  });

  it("fetches the next page at the end of the list", async () => {
    const { fetchNextPage } = renderPagedList({ hasNextPage: true });

    fireEvent(await screen.findByText("Dana Ruiz"), "endReached");

    expect(fetchNextPage).toHaveBeenCalled();
  });

  it("fetches nothing after the last page", async () => {
    const { fetchNextPage } = renderPagedList({ hasNextPage: false });

    fireEvent(await screen.findByText("Dana Ruiz"), "endReached");

    expect(fetchNextPage).not.toHaveBeenCalled();
  });

  it("reports a failed page under the loaded items", async () => {
    renderPagedList({ isError: true });

    await screen.findByText("Dana Ruiz");

    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't load the rest of this list.");
  });
});
